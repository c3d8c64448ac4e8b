import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { dateWords, timeOfDayWords, uses24HourClock } from '../utils/timeWords';
import { atDeviceTime, deviceDate, deviceTime } from '../utils/teamZone';
import Icon from './Icon';
import { Icons } from './icons';
import Tappable from './Tappable';
import { colors, inputBox, space } from './theme';
import Words from './Words';

const MODES = {
  date: {
    icon: Icons.Calendar,
    prompt: 'Date',
    words: dateWords,
    read: deviceDate,
    moment: (date) => atDeviceTime(date, '12:00'),
  },
  // On a day with no clock change, so that every time of day exists.
  time: {
    icon: Icons.Clock,
    prompt: 'Time',
    words: timeOfDayWords,
    read: deviceTime,
    moment: (time) => atDeviceTime('2001-01-10', time),
  },
};

/** `value` is "YYYY-MM-DD" in `mode` "date", "HH:mm" in "time", or "" for none. */
export default function DateTimeInput({ mode, label, value, onChange }) {
  // The moment that the picker opened on. It stays put, since Android's picker restarts when it changes.
  const [openedOn, setOpenedOn] = useState(null);
  const { icon, prompt, words, read, moment } = MODES[mode];
  const shown = value ? words(value) : prompt;

  const handleOpen = () => {
    Keyboard.dismiss();
    setOpenedOn(moment(value || read(new Date())));
  };
  const handleConfirm = (picked) => {
    setOpenedOn(null);
    onChange(read(picked));
  };

  return (
    <>
      <Tappable
        aria-label={value ? `${label}: ${shown}` : label}
        onPress={handleOpen}
        style={styles.box}
      >
        <Icon icon={icon} color={colors.accentStrong} />
        <Words color={value ? colors.text : colors.muted}>{shown}</Words>
      </Tappable>
      <DateTimePickerModal
        isVisible={openedOn !== null}
        mode={mode}
        date={openedOn ?? undefined}
        is24Hour={uses24HourClock()}
        isDarkModeEnabled={false}
        themeVariant="light"
        onConfirm={handleConfirm}
        onCancel={() => setOpenedOn(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...inputBox, flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
});
