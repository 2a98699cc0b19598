// An estimate of the system fonts, since the real ones are not here.
import { device } from './device';
import { textOf, type NativeView } from './shadowTree';

const WIDTHS_IN_EMS: [RegExp, number][] = [
  [/[ il.,:;'’|!·Ij]/, 0.26],
  [/[ftr()/-]/, 0.36],
  [/[mwMW%…]/, 0.86],
  [/\d/, 0.58],
  [/\p{Lu}/u, 0.65],
];
const USUAL_WIDTH = 0.53;
const BOLD_WIDENING = 1.05;

/** How a text wraps in a width. `isShortened` means that it ends in an ellipsis. */
export function measureText(view: NativeView, room: number) {
  const { fontSize = 14, fontWeight, letterSpacing = 0, numberOfLines, ...props } = view.props;
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(device.fontScale, props.maxFontSizeMultiplier || Infinity);
  const em = fontSize * scale * (fontWeight === 'bold' || +fontWeight >= 600 ? BOLD_WIDENING : 1);
  const widthOf = (words: string) =>
    [...words].reduce((sum, letter) => {
      const ems = WIDTHS_IN_EMS.find(([kind]) => kind.test(letter))?.[1] ?? USUAL_WIDTH;
      return sum + ems * em + letterSpacing;
    }, 0);

  const text = props.textTransform === 'uppercase' ? textOf(view).toUpperCase() : textOf(view);
  const lines = text.split('\n').flatMap((paragraph) => {
    const wrapped: string[] = [];
    for (const word of paragraph.split(' ')) {
      const longer = `${wrapped.at(-1)} ${word}`;
      if (wrapped.length > 0 && widthOf(longer) <= room + 1) wrapped[wrapped.length - 1] = longer;
      else wrapped.push(word);
    }
    return wrapped.map(widthOf);
  });
  // A word that is longer than its line is broken.
  const needed = lines.reduce((sum, width) => sum + Math.max(1, Math.ceil(width / (room + 1))), 0);
  const shown = Math.min(needed, numberOfLines || Infinity);
  return {
    width: needed > lines.length || shown < needed ? room : Math.min(room, Math.max(...lines)),
    height: shown * (props.lineHeight ?? fontSize * 1.2) * scale,
    isShortened: shown < needed,
  };
}
