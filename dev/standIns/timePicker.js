function Picker({ time, onPick }) {
  return (
    <input
      type="time"
      aria-label="Time"
      className="time-picker"
      required
      defaultValue={time}
      onChange={({ target }) => target.value && onPick(target.value)}
    />
  );
}

export const browserTimePicker = { Picker, isDialog: false };
