/** Adds two behaviours of Android's multiline text field that react-native-web omits. */
export function emulateAndroidTextFields(frame: Window & typeof globalThis): void {
  function moveCaretToEnd({ target }: FocusEvent): void {
    if (!(target instanceof frame.HTMLTextAreaElement)) return;
    if (target.selectionEnd === 0) target.setSelectionRange(target.textLength, target.textLength);
  }

  function blurOnDoneKey(event: KeyboardEvent): void {
    const { target } = event;
    if (!(target instanceof frame.HTMLTextAreaElement) || target.enterKeyHint !== 'done') return;
    if (event.key !== 'Enter' || event.shiftKey) return;
    event.preventDefault();
    target.blur();
  }

  frame.addEventListener('focusin', moveCaretToEnd);
  frame.addEventListener('keydown', blurOnDoneKey, { capture: true });
}
