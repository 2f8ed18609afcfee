import {createElement, type ComponentType} from 'react';

import type {ThemedTextProps} from '@/components/ThemedText';
import {createRequiredContext} from '@/lib/createRequiredContext';

interface ScriptureProps extends Pick<
  ThemedTextProps,
  'variant' | 'color' | 'isCentered'
> {
  /** An OSIS string. */
  reference: string;
}

/** The shell provides the Bible feature's component, which this feature must not import. */
const [PassageTextContext, usePassageTextComponent] =
  createRequiredContext<ComponentType<ScriptureProps>>('PassageTextContext');

export {PassageTextContext};

export function Scripture(props: ScriptureProps) {
  return createElement(usePassageTextComponent(), props);
}
