// Runs in the page. yoga-layout.ts serves this file and its import.
/* global document, getComputedStyle */
import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from '/yoga/src/index.js';

const TOLERANCE_PIXELS = 4;
const ALIGNMENTS = {
  auto: Align.Auto,
  center: Align.Center,
  'flex-start': Align.FlexStart,
  'flex-end': Align.FlexEnd,
};

// React Native keeps every erratum. With them, a child that grows can make a parent that is sized by
// its content take all the available space.
const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(0);

/** Copies the styles that affect size. computedStyleMap keeps percentages and `auto`. */
function copyStyles(element, node) {
  const styleMap = element.computedStyleMap();
  const getStyle = (name) => String(styleMap.get(name));
  function getLength(name) {
    const { value, unit } = styleMap.get(name);
    return { px: value, percent: `${value}%` }[unit];
  }

  node.setFlexDirection(
    getStyle('flex-direction').startsWith('row') ? FlexDirection.Row : FlexDirection.Column,
  );
  node.setFlexWrap(getStyle('flex-wrap') === 'wrap' ? Wrap.Wrap : Wrap.NoWrap);
  node.setFlexGrow(Number(getStyle('flex-grow')));
  node.setFlexShrink(Number(getStyle('flex-shrink')));
  // react-native-web writes `flex: 1` with a basis of 0%, and React Native uses 0 points.
  node.setFlexBasis(getLength('flex-basis') === '0%' ? 0 : getLength('flex-basis'));
  node.setAlignItems(ALIGNMENTS[getStyle('align-items')] ?? Align.Stretch);
  node.setAlignSelf(ALIGNMENTS[getStyle('align-self')] ?? Align.Stretch);
  node.setWidth(getLength('width'));
  node.setHeight(getLength('height'));
  node.setMinWidth(getLength('min-width') || undefined);
  node.setMinHeight(getLength('min-height') || undefined);
  node.setMaxWidth(getLength('max-width'));
  node.setMaxHeight(getLength('max-height'));
  node.setGap(Gutter.Row, getLength('row-gap'));
  node.setGap(Gutter.Column, getLength('column-gap'));
  for (const edgeName of ['Top', 'Right', 'Bottom', 'Left']) {
    const side = edgeName.toLowerCase();
    node.setMargin(Edge[edgeName], getLength(`margin-${side}`));
    node.setPadding(Edge[edgeName], getLength(`padding-${side}`));
    node.setBorder(Edge[edgeName], parseFloat(getComputedStyle(element)[`border${edgeName}Width`]));
    node.setPosition(Edge[edgeName], getLength(side));
  }
  if (/absolute|fixed/.test(getStyle('position'))) node.setPositionType(PositionType.Absolute);
  if (/auto|scroll/.test(getStyle('overflow'))) node.setOverflow(Overflow.Scroll);
  const [ratioWidth, ratioHeight] = getStyle('aspect-ratio').split('/').map(Number);
  if (ratioWidth) node.setAspectRatio(ratioWidth / ratioHeight);
}

/** The content size of a text or another leaf, from a copy of it at the given width. */
function measureLeaf(element, width, widthMode) {
  const copy = element.cloneNode(true);
  Object.assign(copy.style, {
    position: 'fixed',
    padding: '0',
    border: '0',
    minWidth: '0',
    minHeight: '0',
    width: 'max-content',
    // The extra fraction keeps a rounded width from wrapping the text.
    maxWidth: widthMode === MeasureMode.Undefined ? 'none' : `${width + 0.05}px`,
  });
  element.after(copy);
  const size = copy.getBoundingClientRect();
  copy.remove();
  return { width: Math.min(size.width, width || Infinity), height: size.height };
}

function listChildElements(element) {
  return [...element.children].flatMap((child) => {
    const { display } = getComputedStyle(child);
    if (display === 'contents') return listChildElements(child);
    return display === 'none' ? [] : child;
  });
}

function createTree(element) {
  const node = Yoga.Node.create(config);
  copyStyles(element, node);
  if (!getComputedStyle(element).display.includes('flex')) {
    node.setMeasureFunc((width, widthMode) => measureLeaf(element, width, widthMode));
    return { element, node, children: [] };
  }
  const children = listChildElements(element).map(createTree);
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, node, children };
}

/** Only the innermost differences of each dimension, since their ancestors follow from them. */
function listTreeDifferences({ element, node, children }, dimension) {
  const innerDifferences = children.flatMap((child) => listTreeDifferences(child, dimension));
  if (innerDifferences.length > 0) return innerDifferences;
  const browserSize = Math.round(element.getBoundingClientRect()[dimension]);
  const yogaSize = Math.round(node.getComputedLayout()[dimension]);
  if (Math.abs(yogaSize - browserSize) <= TOLERANCE_PIXELS) return [];
  const text = (element.textContent || element.parentElement.textContent).slice(0, 40);
  return [`"${text}": ${dimension} is ${browserSize} in the browser and ${yogaSize} in Yoga`];
}

/** The app's root and each open modal, whose wrappers have no height. */
function listRootElements(element) {
  return listChildElements(element).flatMap((child) =>
    child.offsetHeight > 0 ? child : listRootElements(child),
  );
}

export function listLayoutDifferences() {
  // A rotating spinner has a larger bounding box than its layout.
  document.getAnimations().forEach((animation) => animation.cancel());
  return listRootElements(document.body).flatMap((element) => {
    const tree = createTree(element);
    const { width, height } = element.getBoundingClientRect();
    tree.node.calculateLayout(width, height);
    return ['width', 'height'].flatMap((dimension) => listTreeDifferences(tree, dimension));
  });
}
