import { createShape } from '../geometry/outline';
import type { Mark } from '../page/page';

function appendMark(target: Mark, mark: Mark): Mark {
  const deltaX = (mark.xMm - target.xMm) / target.scaleX;
  const deltaY = (mark.yMm - target.yMm) / target.scaleY;
  const shapes = mark.shapes.map(({ outline, offsetX, offsetY }) =>
    createShape(outline, offsetX + deltaX, offsetY + deltaY),
  );
  return { ...target, text: target.text + mark.text, shapes: [...target.shapes, ...shapes] };
}

/** Joins marks of the same style and scale, because each SVG element costs a native view. */
export function mergeMarks(marks: readonly Mark[]): Mark[] {
  const marksByStyle = new Map<string, Mark>();
  for (const mark of marks) {
    const style = JSON.stringify([mark.role, mark.color, mark.pen, mark.scaleX, mark.scaleY]);
    const target = marksByStyle.get(style);
    marksByStyle.set(style, target ? appendMark(target, mark) : mark);
  }
  return [...marksByStyle.values()];
}
