import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '@/components/Button';
import {ChipGroup} from '@/components/Chip';
import {Column, Row} from '@/components/Layout';
import {SearchField} from '@/components/SearchField';
import {getPlan} from '@/content/plans/catalog';

import {ENTRY_TYPES} from '../data/entry';
import type {EntryFilter} from '../data/entryRepository';
import {useLinkedFast} from '../data/useJournal';
import {FastPickerSheet} from '../FastPickerSheet';
import {useEntryLabels} from '../useEntryLabels';

interface JournalFiltersProps {
  filter: Required<EntryFilter>;
  onChange(changes: EntryFilter): void;
}

export function JournalFilters({filter, onChange}: JournalFiltersProps) {
  const {t} = useTranslation('journal');
  const {formatDate} = useEntryLabels();
  const fast = useLinkedFast(filter.fastId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Column gap="md">
      <Row gap="xs">
        <Column isFlexible>
          <SearchField
            label={t('list.search')}
            placeholder={t('list.searchPlaceholder')}
            value={filter.searchText}
            onChangeText={searchText => onChange({searchText})}
          />
        </Column>
        <IconButton
          label={t('fastPicker.linked.title')}
          icon={fast ? 'funnel' : 'funnel-outline'}
          color={fast ? 'primary' : undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      <ChipGroup
        label={t('typeLabel')}
        isScrollable
        options={[
          {value: null, label: t('list.all')},
          ...ENTRY_TYPES.map(type => ({
            value: type,
            label: t(`list.filters.${type}`),
          })),
        ]}
        value={filter.type}
        onChange={type => onChange({type})}
      />
      {fast && (
        <Button
          label={`${getPlan(fast.planId).title} · ${formatDate(fast.startAt)}`}
          accessibleLabel={t('list.clearFastFilter', {
            plan: getPlan(fast.planId).title,
          })}
          icon="close"
          variant="tinted"
          isCompact
          onPress={() => onChange({fastId: null})}
          style={{alignSelf: 'flex-start'}}
        />
      )}
      {isPickerOpen && (
        <FastPickerSheet
          scope="linked"
          fastId={filter.fastId}
          onChange={fastId => onChange({fastId})}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
