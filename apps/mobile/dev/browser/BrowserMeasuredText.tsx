import { useRef, type ReactElement } from 'react';
import { Text, type TextLayoutEvent, type TextProps } from 'react-native';
import type { TextLine } from '@/domain/textLayout';

function measureLines(element: HTMLElement): TextLine[] {
  const origin = element.getBoundingClientRect();
  const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const lines: TextLine[] = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    for (let offset = 0; offset < text.length; offset++) {
      range.setStart(node, offset);
      range.setEnd(node, offset + 1);
      const box = range.getClientRects()[0] ?? origin;
      const lineIndex = Math.floor((box.top + box.height / 2 - origin.top) / lineHeight);
      const y = lineIndex * lineHeight;
      const line = (lines[lineIndex] ??= { text: '', x: 0, y, width: 0, height: lineHeight });
      line.text += text.charAt(offset);
      line.width = box.right - origin.left;
    }
  }
  return lines;
}

/** react-native-web has no `onTextLayout`, so this measures the lines in the DOM. */
export function BrowserMeasuredText({ onTextLayout, ...props }: TextProps): ReactElement {
  const textRef = useRef<Text>(null);

  function reportLines(): void {
    const element = textRef.current as unknown as HTMLElement | null;
    if (!element?.offsetParent) return;
    onTextLayout?.({ nativeEvent: { lines: measureLines(element) } } as TextLayoutEvent);
  }

  return <Text {...props} ref={textRef} onLayout={reportLines} />;
}
