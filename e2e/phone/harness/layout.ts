import Yoga, {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';

import type { Bag } from './runtime';
import type { Size, View } from './view';

const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(3);

type Setter = (node: Node, value: any) => void;

const pascalCase = (name: string) =>
  name.replace(/(?:^|-)(\w)/g, (_, first) => first.toUpperCase());
const setterOf = (style: string, argumentsFor: (value: any) => unknown[]): Setter => {
  const method = `set${pascalCase(style)}`;
  return (node, value) => (node as Bag)[method](...argumentsFor(value));
};

const SETTERS = new Map<string, Setter>();
for (const style of [
  'width',
  'height',
  'flex',
  'flexGrow',
  'flexShrink',
  'flexBasis',
  'aspectRatio',
]) {
  SETTERS.set(
    style,
    setterOf(style, (value) => [value]),
  );
}
for (const style of ['minWidth', 'minHeight', 'maxWidth', 'maxHeight']) {
  SETTERS.set(
    style,
    setterOf(style, (value) => [value === 'auto' ? undefined : value]),
  );
}
for (const [style, words] of Object.entries<Bag>({
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  alignItems: Align,
  alignSelf: Align,
  alignContent: Align,
  justifyContent: Justify,
  display: Display,
  overflow: Overflow,
  position: PositionType,
})) {
  const name = style === 'position' ? 'positionType' : style;
  SETTERS.set(
    style,
    setterOf(name, (word) => [words[pascalCase(word)]]),
  );
}
for (const side of [
  '',
  'Left',
  'Top',
  'Right',
  'Bottom',
  'Start',
  'End',
  'Horizontal',
  'Vertical',
] as const) {
  const edge = Edge[side || 'All'];
  SETTERS.set(`margin${side}`, (node, value) => node.setMargin(edge, value));
  SETTERS.set(`padding${side}`, (node, value) => node.setPadding(edge, value));
  SETTERS.set(`border${side}Width`, (node, value) => node.setBorder(edge, value));
  SETTERS.set(side.toLowerCase() || 'inset', (node, value) => node.setPosition(edge, value));
}
for (const [style, gutter] of Object.entries({
  gap: Gutter.All,
  rowGap: Gutter.Row,
  columnGap: Gutter.Column,
})) {
  SETTERS.set(style, (node, value) => node.setGap(gutter, value));
}

/** No font is drawn, so every character is taken to be this share of the font size wide. */
const CHARACTER_WIDTH = 0.52;

function wrapText({ props, text, isTextInput }: View, room: number, fontScale = 1) {
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const fontSize = props.fontSize ?? 14;
  const widthOf = (characters: number) =>
    Math.ceil(characters * fontSize * scale * CHARACTER_WIDTH);
  const lines: number[] = [];
  for (const paragraph of String(isTextInput ? (props.text ?? '') : text).split('\n')) {
    let used = 0;
    for (const { length } of paragraph.split(' ')) {
      if (used > 0 && widthOf(used + length) > room + 1) {
        lines.push(used - 1);
        used = 0;
      }
      used += length + 1;
    }
    lines.push(used - 1);
  }
  const mostLines = isTextInput && !props.multiline ? 1 : props.numberOfLines || Infinity;
  return {
    width: lines.length > 1 && room < Infinity ? room : Math.min(room, widthOf(Math.max(...lines))),
    height: Math.min(mostLines, lines.length) * (props.lineHeight ?? fontSize * 1.2) * scale,
    isCutOff: lines.length > mostLines,
  };
}

export const isCutOff = (view: View) =>
  view.name === 'Text' && wrapText(view, view.frame.width).isCutOff;

/** Controls that the system gives a size. */
const OWN_SIZES: Record<string, Size> = {
  Switch: { width: 51, height: 31 },
  AndroidSwitch: { width: 48, height: 27 },
  RNDateTimePicker: { width: 220, height: 35 },
};

type ScreenSize = Size & { fontScale?: number };

function nodeFor(view: View, screen: ScreenSize): Node {
  const node = Yoga.Node.create(config);
  const styles = { ...view.props, ...((view.isModal || !view.parent) && screen) };
  for (const [style, value] of Object.entries(styles)) {
    if (value != null && typeof value !== 'boolean') SETTERS.get(style)?.(node, value);
  }
  const ownSize = OWN_SIZES[view.name];
  if (ownSize) node.setMeasureFunc(() => ownSize);
  else if (view.name === 'Text' || view.isTextInput) {
    node.setMeasureFunc((room, mode) =>
      wrapText(view, mode === MeasureMode.Undefined ? Infinity : room, screen.fontScale),
    );
  } else if (!view.name.startsWith('RNSVG')) {
    view.children.forEach((child, at) => node.insertChild(nodeFor(child, screen), at));
  }
  return node;
}

function readFrames(view: View, node: Node): void {
  const { left, top, width, height } = node.getComputedLayout();
  view.frame = { x: left, y: top, width: width || 0, height: height || 0 };
  view.children
    .slice(0, node.getChildCount())
    .forEach((child, at) => readFrames(child, node.getChild(at)));
}

/** Gives every view its frame, with the engine that React Native uses. */
export function layOut(root: View, screen: ScreenSize): void {
  const node = nodeFor(root, screen);
  node.calculateLayout(screen.width, screen.height);
  readFrames(root, node);
  node.freeRecursive();
}

export const affectsLayout = (style: string) => SETTERS.has(style);
