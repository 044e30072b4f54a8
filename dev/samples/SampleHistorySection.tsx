import { loadSampleHistory } from './loadSampleHistory';
import { SAMPLE_PROFILES, type SampleName } from './sampleProfiles';
import { ListRow } from '../../src/components/list/ListRow';
import { ListSection } from '../../src/components/list/ListSection';
import { Notice } from '../../src/components/Notice';
import { useAsyncAction } from '../../src/components/useAsyncAction';
import { useAppDispatch } from '../../src/store/hooks';

export function SampleHistorySection({ onLoaded }: { onLoaded: () => void }) {
  const dispatch = useAppDispatch();
  const loadAction = useAsyncAction(async (name: SampleName) => {
    await dispatch(loadSampleHistory(name));
    onLoaded();
  });
  return (
    <>
      <ListSection title="Replace the guest’s data with a sample">
        {Object.entries(SAMPLE_PROFILES).map(([name, { label, description }]) => (
          <ListRow
            key={name}
            label={label}
            description={description}
            isLoading={loadAction.isPending}
            onPress={() => loadAction.run(name as SampleName)}
          />
        ))}
      </ListSection>
      {loadAction.hasFailed && (
        <Notice variant="error" message="Not loaded. If you are signed in, sign out first." />
      )}
    </>
  );
}
