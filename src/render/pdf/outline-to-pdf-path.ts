import { PathCommand, type Outline } from '@/sheet/glyph';

/**
 * Returns the PDF path operators of `outline`. PDF has no quadratic curve, so each becomes a
 * cubic one; rounding its control points moves them by less than 0.01 mm on the page.
 */
export function outlineToPdfPath(outline: Outline): string {
  const operators: string[] = [];
  let index = 0;
  let x = 0;
  let y = 0;
  const readNumber = (): number => outline[index++] ?? 0;

  while (index < outline.length) {
    const command = readNumber();
    if (command === PathCommand.close) {
      operators.push('h');
    } else if (command === PathCommand.quadratic) {
      const doubledX = 2 * readNumber();
      const doubledY = 2 * readNumber();
      const firstControl = `${Math.round((x + doubledX) / 3)} ${Math.round((y + doubledY) / 3)}`;
      x = readNumber();
      y = readNumber();
      const secondControl = `${Math.round((x + doubledX) / 3)} ${Math.round((y + doubledY) / 3)}`;
      operators.push(`${firstControl} ${secondControl} ${x} ${y} c`);
    } else if (command === PathCommand.cubic) {
      const controls = `${readNumber()} ${readNumber()} ${readNumber()} ${readNumber()}`;
      x = readNumber();
      y = readNumber();
      operators.push(`${controls} ${x} ${y} c`);
    } else {
      x = readNumber();
      y = readNumber();
      operators.push(`${x} ${y} ${command === PathCommand.move ? 'm' : 'l'}`);
    }
  }
  return operators.join(' ');
}
