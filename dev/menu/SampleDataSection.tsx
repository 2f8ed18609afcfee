import {Button} from '@/components/Button';
import {Section} from '@/components/Section';
import {useToast} from '@/components/Toast';
import {useTimeZone} from '@/services/ClockProvider';
import {useDatabaseMutation} from '@/services/storage';
import {insertSampleData} from '@test/fixtures/sampleData';

export function SampleDataSection() {
  const timeZone = useTimeZone();
  const showToast = useToast();
  const insertion = useDatabaseMutation(
    (transaction, _input: void, now) =>
      insertSampleData(transaction, {now, timeZone}),
    {onSuccess: () => showToast({message: 'Sample data loaded'})},
  );
  return (
    <Section title="Five years of fasts, journal and reading">
      <Button
        label="Load sample data"
        variant="tinted"
        isBusy={insertion.isPending}
        onPress={() => insertion.mutate()}
      />
    </Section>
  );
}
