import { motionDuration } from './motion';

type PointerDrag = {
  press: PointerEvent;
  scroller: HTMLElement;
  firstIndex: number;
  shadowColor: string;
  onDrop: (index: number) => void;
};

type Cell = { element: HTMLElement; index: number; middle: number };

const SCROLL_ZONE = 48;
const SCROLL_STEP = 14;
const START_DISTANCE = 4;

/**
 * Drags the `data-drag-index` cell under the pointer through a web list, and returns a function that cancels.
 * It styles the cells directly, so that nothing renders until the drop.
 */
export function startPointerDrag({
  press,
  scroller,
  firstIndex,
  shadowColor,
  onDrop,
}: PointerDrag): () => void {
  const dragged = readCells(scroller).find(({ element }) => press.composedPath().includes(element))?.element;
  if (!dragged) return () => {};

  const height = dragged.offsetHeight;
  const startTop = dragged.offsetTop;
  const startScroll = scroller.scrollTop;
  const endOfTravel = () => scroller.scrollHeight - height;
  const listening = new AbortController();
  let pointerY = press.clientY;
  let hasMoved = false;
  let frame = 0;

  const arrange = (): number | undefined => {
    const cells = readCells(scroller);
    const from = cells.find(({ element }) => element === dragged)?.index;
    if (from === undefined) return undefined;

    const top = Math.min(
      endOfTravel(),
      startTop + pointerY - press.clientY + scroller.scrollTop - startScroll,
    );
    let to = from;

    for (const { element, index, middle } of cells) {
      if (element === dragged) continue;

      const isPassed = index < from ? index >= firstIndex && top < middle : top + height > middle;
      const direction = index < from ? 1 : -1;
      if (isPassed) to = index < from ? Math.min(to, index) : Math.max(to, index);

      element.style.transition = `transform ${motionDuration()}ms ease-out`;
      element.style.transform = isPassed ? `translateY(${direction * height}px)` : '';
    }

    dragged.style.transform = `translateY(${top - dragged.offsetTop}px)`;
    dragged.style.filter = `drop-shadow(0 4px 10px ${shadowColor})`;
    dragged.style.zIndex = '1';

    return to;
  };

  const animate = () => {
    if (hasMoved) {
      scrollNearEdges(scroller, pointerY);
      arrange();
    }
    frame = requestAnimationFrame(animate);
  };

  const follow = (event: PointerEvent) => {
    if (event.pointerId !== press.pointerId) return;

    pointerY = event.clientY;
    hasMoved ||= Math.abs(pointerY - press.clientY) > START_DISTANCE;
  };

  const stop = () => {
    listening.abort();
    cancelAnimationFrame(frame);
    for (const { element } of readCells(scroller)) {
      Object.assign(element.style, { transition: '', transform: '', filter: '', zIndex: '' });
    }
  };

  const drop = (event: PointerEvent) => {
    if (event.pointerId !== press.pointerId) return;

    const to = hasMoved ? arrange() : undefined;
    stop();
    if (to !== undefined) onDrop(to);
  };

  const { signal } = listening;
  window.addEventListener('pointermove', follow, { signal });
  window.addEventListener('pointerup', drop, { signal });
  window.addEventListener('pointercancel', stop, { signal });
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && stop(), { signal });
  window.addEventListener('selectstart', (event) => event.preventDefault(), { signal });
  animate();

  return stop;
}

// The element to move is the list's own wrapper, since each wrapper is a stacking context.
function readCells(scroller: HTMLElement): Cell[] {
  return Array.from(scroller.querySelectorAll<HTMLElement>('[data-drag-index]')).flatMap(
    ({ parentElement: element, dataset }) =>
      element
        ? { element, index: Number(dataset.dragIndex), middle: element.offsetTop + element.offsetHeight / 2 }
        : [],
  );
}

function scrollNearEdges(scroller: HTMLElement, pointerY: number) {
  const { top, bottom } = scroller.getBoundingClientRect();
  const depth = Math.max(0, pointerY - (bottom - SCROLL_ZONE)) - Math.max(0, top + SCROLL_ZONE - pointerY);

  scroller.scrollTop += SCROLL_STEP * Math.max(-1, Math.min(1, depth / SCROLL_ZONE));
}
