import {useFlashListContext} from '@shopify/flash-list';
import type {Ref} from 'react';
import {View, type ViewProps} from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** FlashList throws "not enough layouts" on a layout event that arrives after its list shrank. */
export function ListCell({index, onLayout, ...viewProps}: ListCellProps) {
  const listContext = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (listContext?.getRef()?.getLayout(index)) {
          onLayout?.(event);
        }
      }}
    />
  );
}
