import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import {
  type CoachSummary,
  MAX_SENT_MESSAGE_COUNT,
  SUMMARY_DAY_COUNT,
} from '../../domain/coach/request';
import { spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';

type SharedField = keyof CoachSummary | 'messages';

// A new field of the summary does not compile until it is disclosed here.
const ICONS_BY_FIELD: Record<SharedField, IconName> = {
  memorizedPageCount: 'book-outline',
  recentEntries: 'calendar-outline',
  currentStreak: 'flame-outline',
  weakPages: 'flag-outline',
  messages: 'chatbubbles-outline',
  helpText: 'help-circle-outline',
};
const FIELDS = Object.keys(ICONS_BY_FIELD) as SharedField[];
const LIMITS = { days: SUMMARY_DAY_COUNT, messages: MAX_SENT_MESSAGE_COUNT };

/** Lists everything that is sent with a question. */
export function SharedDataList() {
  const { t } = useTranslation();
  const variant = useIsCompact() ? 'caption' : 'body';
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="caption" color="textMuted">
        {t('coach.sharedData.heading')}
      </AppText>
      {FIELDS.map((field) => (
        <IconText key={field} icon={ICONS_BY_FIELD[field]} variant={variant}>
          {t(`coach.sharedData.${field}`, LIMITS)}
        </IconText>
      ))}
      <Divider />
      <IconText icon="lock-closed" iconColor="strong" variant={variant} color="strong">
        {t('coach.sharedData.never')}
      </IconText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
