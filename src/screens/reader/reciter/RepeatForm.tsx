import { useTranslation } from 'react-i18next';

import { OptionGrid } from './OptionGrid';
import { ListRow } from '../../../components/list/ListRow';
import { ListSection } from '../../../components/list/ListSection';
import { createRange } from '../../../domain/createRange';
import { MAX_PLAY_COUNT, type Repeat, type VerseRange } from '../../../domain/reciter/queue';
import { formatNumber } from '../../../i18n/format';
import { formatVerse } from '../../../i18n/formatVerse';
import { useAppSelector } from '../../../store/hooks';
import { selectRecitedVerses } from '../../../store/reciter/selectors';

const SCOPES = ['page', 'ayah', 'range'] as const;
const BOUNDS = ['first', 'last'] as const;
const PLAY_COUNTS = [...createRange(1, MAX_PLAY_COUNT), null];

interface RepeatFormProps {
  page: number;
  repeat: Repeat;
  onChange: (repeat: Repeat) => void;
  onEditBound: (bound: keyof VerseRange) => void;
}

export function RepeatForm({ page, repeat, onChange, onEditBound }: RepeatFormProps) {
  const { t } = useTranslation();
  const pageVerses = useAppSelector((state) => selectRecitedVerses(state, page));

  function changeScope(scope: Repeat['scope']) {
    if (scope === repeat.scope) return;
    const { playCount } = repeat;
    const first = pageVerses[0];
    const last = pageVerses.at(-1);
    if (scope !== 'range') onChange({ scope, playCount });
    else if (first && last) onChange({ scope, playCount, range: { first, last } });
  }

  return (
    <>
      <OptionGrid
        label={t('reciter.repeat.scopeLabel')}
        isLabelHidden
        columnCount={SCOPES.length}
        options={SCOPES}
        selectedOption={repeat.scope}
        describeOption={(scope) => ({ label: t(`reciter.repeat.scope.${scope}`) })}
        onSelect={changeScope}
      />
      {repeat.scope === 'range' && (
        <ListSection>
          {BOUNDS.map((bound) => (
            <ListRow
              key={bound}
              label={t(`reciter.repeat.bound.${bound}`)}
              value={formatVerse(repeat.range[bound].verseKey)}
              onPress={() => onEditBound(bound)}
            />
          ))}
        </ListSection>
      )}
      <OptionGrid
        label={t('reciter.repeat.playCountLabel')}
        columnCount={6}
        options={PLAY_COUNTS}
        selectedOption={repeat.playCount}
        describeOption={(count) =>
          count === null
            ? { label: t('reciter.repeat.endless'), icon: 'infinite' }
            : { label: t('reciter.repeat.playCount', { count }), shortLabel: formatNumber(count) }
        }
        onSelect={(playCount) => onChange({ ...repeat, playCount })}
      />
    </>
  );
}
