export default function BrowserTimePicker() {
  return null;
}
