import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {ChoiceRow, ListRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import {useToast} from '@/components/Toast';
import {
  reportReasonSchema,
  type FeedPost,
  type ReportReason,
} from '@contracts/feed';

interface PostMenuProps {
  post: FeedPost;
  onBlock(): void;
  onReport(reason: ReportReason, onQueued: () => void): void;
  onClose(): void;
}

/** Open while mounted: the choice of reporting or blocking, then the reason for a report. */
export function PostMenu(props: PostMenuProps) {
  const {t} = useTranslation('feed');
  const [isReporting, setIsReporting] = useState(false);
  if (isReporting) return <ReportSheet {...props} />;
  return (
    <Sheet title={props.post.displayName} onClose={props.onClose}>
      <RowGroup>
        <ListRow
          icon="flag"
          tone="amber"
          title={t('report.label')}
          subtitle={t('report.description')}
          onPress={() => setIsReporting(true)}
        />
        <ListRow
          icon="ban"
          tone="rose"
          title={t('block.label')}
          subtitle={t('block.description')}
          onPress={() => {
            props.onClose();
            props.onBlock();
          }}
        />
      </RowGroup>
    </Sheet>
  );
}

function ReportSheet({post, onReport, onClose}: PostMenuProps) {
  const {t} = useTranslation('feed');
  const showToast = useToast();
  const [chosenReason, setChosenReason] = useState<ReportReason | null>(null);

  function submitReport() {
    if (!chosenReason) return;
    onReport(chosenReason, () => {
      onClose();
      showToast({message: t('report.done')});
    });
  }

  return (
    <Sheet
      title={t('report.title')}
      subtitle={t('report.subtitle', {displayName: post.displayName})}
      onClose={onClose}>
      <RowGroup>
        {reportReasonSchema.options.map(reason => (
          <ChoiceRow
            key={reason}
            role="radio"
            title={t(`report.reasons.${reason}`)}
            isChecked={reason === chosenReason}
            onPress={() => setChosenReason(reason)}
          />
        ))}
      </RowGroup>
      <Button
        label={t('report.submit')}
        isDisabled={!chosenReason}
        onPress={submitReport}
      />
    </Sheet>
  );
}
