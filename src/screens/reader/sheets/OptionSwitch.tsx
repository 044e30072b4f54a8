import type { ListRowContentProps } from '../../../components/list/ListRowContent';
import { SwitchRow } from '../../../components/list/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { readerOptionsChanged, selectReaderOptions } from '../../../store/reader/slice';

interface OptionSwitchProps extends ListRowContentProps {
  option: 'showsFirstWords' | 'opensNextPage' | 'isLargeText';
}

export function OptionSwitch({ option, ...rowProps }: OptionSwitchProps) {
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectReaderOptions);
  return (
    <SwitchRow
      {...rowProps}
      isOn={options[option]}
      onChange={(isOn) => dispatch(readerOptionsChanged({ [option]: isOn }))}
    />
  );
}
