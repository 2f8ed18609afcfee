/** For a `multiline` input that holds one line: its return key submits, but pasted text can hold line breaks. */
export function replaceLineBreaks(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}
