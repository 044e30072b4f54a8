import { useTranslation } from 'react-i18next';

import { OptionSwitch } from './OptionSwitch';
import { AppText } from '../../../components/AppText';
import { ListRowContent } from '../../../components/list/ListRowContent';
import { ListSection } from '../../../components/list/ListSection';
import { Stepper } from '../../../components/Stepper';
import { formatNumber } from '../../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { readerOptionsChanged, selectReaderOptions } from '../../../store/reader/slice';

const MIN_FONT_SIZE = 24;
const MAX_FONT_SIZE = 48;
const FONT_SIZE_STEP = 4;

export function OptionList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText, largeFontSize } = useAppSelector(selectReaderOptions);
  return (
    <ListSection>
      <OptionSwitch
        option="showsFirstWords"
        label={t('reader.options.showsFirstWords')}
        description={t('reader.options.showsFirstWordsHint')}
      />
      <OptionSwitch option="opensNextPage" label={t('reader.options.opensNextPage')} />
      <OptionSwitch
        option="isLargeText"
        label={t('reader.options.largeText')}
        description={t('reader.options.largeTextHint')}
      />
      {isLargeText && (
        <ListRowContent label={t('reader.options.textSize')}>
          <Stepper
            value={largeFontSize / FONT_SIZE_STEP}
            valueText={formatNumber(largeFontSize)}
            min={MIN_FONT_SIZE / FONT_SIZE_STEP}
            max={MAX_FONT_SIZE / FONT_SIZE_STEP}
            decreaseLabel={t('reader.options.smallerText')}
            increaseLabel={t('reader.options.largerText')}
            onChange={(stepCount) =>
              dispatch(readerOptionsChanged({ largeFontSize: stepCount * FONT_SIZE_STEP }))
            }
          >
            <AppText variant="bodyBold">{formatNumber(largeFontSize)}</AppText>
          </Stepper>
        </ListRowContent>
      )}
    </ListSection>
  );
}
