import moment from 'moment';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { MODAL_ORIENTATIONS } from '../modalOrientations';
import type { DatePickerProps } from '../types';

const VALUE_FORMATS = {
  date: moment.HTML5_FMT.DATE,
  time: moment.HTML5_FMT.TIME,
};

export function NativeDatePicker({
  isVisible,
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const format = VALUE_FORMATS[mode];
  // The picker resets its selection whenever it receives another Date object.
  const date = useMemo(() => moment(value, format).toDate(), [value, format]);

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={date}
      locale={i18n.language}
      accessibilityLabel={title}
      modalPropsIOS={{ supportedOrientations: MODAL_ORIENTATIONS }}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      onConfirm={selected => onConfirm(moment(selected).format(format))}
      onCancel={onCancel}
    />
  );
}
