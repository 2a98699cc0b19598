// A browser scrolls by itself. React Native's lists measure every row there, and draw slowly.
import { startTransition, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { SCREENS_AHEAD, type ListProps, type ScrollerProps } from './scrollingProps';

const SCROLLING = 'shrink grow overflow-y-auto overflow-x-hidden';

export const Scroller = ({ children, className = '', contentClassName, testID }: ScrollerProps) => (
  <div data-testid={testID} tabIndex={0} className={`${SCROLLING} ${className}`}>
    <div className={contentClassName}>{children}</div>
  </div>
);

export function List<Item>(props: ListProps<Item>) {
  const { items, keyOf, renderItem, firstCount, screensAhead = SCREENS_AHEAD, ref } = props;
  const [count, setCount] = useState(firstCount);
  const [wanted, setWanted] = useState<{ index: number }>();
  const view = useRef<HTMLDivElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);
  const hasMore = count < items.length;

  useEffect(() => {
    if (!end.current) return;
    const drawMore = ([entry]: IntersectionObserverEntry[]) => {
      if (entry?.isIntersecting) startTransition(() => setCount(count + firstCount));
    };
    const near = { root: view.current, rootMargin: `${100 * screensAhead}% 0px` };
    const observer = new IntersectionObserver(drawMore, near);
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [count, hasMore, firstCount, screensAhead]);

  useImperativeHandle(ref, () => ({
    show(index) {
      setCount(Math.max(count, index + firstCount));
      setWanted({ index });
    },
  }));
  useEffect(() => {
    if (wanted) rows.current?.children[wanted.index]?.scrollIntoView({ block: 'center' });
  }, [wanted]);

  return (
    <div ref={view} tabIndex={0} className={SCROLLING}>
      <div className={props.contentClassName}>
        {props.header}
        {items.length === 0 && props.placeholder}
        <div ref={rows} className="contents">
          {items.slice(0, count).map((item, index) => (
            <div key={keyOf(item)} className="block">
              {renderItem(item, index)}
            </div>
          ))}
        </div>
        {hasMore ? <div ref={end} /> : props.footer}
      </div>
    </div>
  );
}
