import { LinearGradient } from 'expo-linear-gradient';
import { Children, isValidElement, type ReactNode } from 'react';
import { type DimensionValue, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  OverlapWidget,
  type OverlapWidgetProps,
  SvgWidget,
  type SvgWidgetProps,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

/** The line height of Readex Pro in an Android `TextView`, which includes the font padding. */
const LINE_HEIGHT_RATIO = 1.67;

/** Draws Android widget elements with React Native views. Flexbox approximates `LinearLayout`. */
export function renderWidgetNode(node: ReactNode): ReactNode {
  if (!isValidElement(node)) return null;
  if (node.type === FlexWidget) return renderFlex(node.props as FlexWidgetProps);
  if (node.type === OverlapWidget) return renderOverlap(node.props as OverlapWidgetProps);
  if (node.type === SvgWidget) return renderSvg(node.props as SvgWidgetProps);
  if (node.type === TextWidget) return renderText(node.props as TextWidgetProps);
  const renderComponent = node.type as (props: unknown) => ReactNode;
  return renderWidgetNode(renderComponent(node.props));
}

function renderFlex({ style = {}, children }: FlexWidgetProps) {
  const content = Children.map(children, renderWidgetNode);
  if (!style.backgroundGradient) return <View style={toViewStyle(style)}>{content}</View>;
  const { from, to } = style.backgroundGradient;
  return (
    <LinearGradient colors={[from, to]} start={[0, 0]} end={[1, 1]} style={toViewStyle(style)}>
      {content}
    </LinearGradient>
  );
}

function renderOverlap({ style, children }: OverlapWidgetProps) {
  return (
    <View style={toViewStyle(style)}>
      {Children.map(children, (child) => (
        <View style={StyleSheet.absoluteFill}>{renderWidgetNode(child)}</View>
      ))}
    </View>
  );
}

function renderSvg({ style, svg }: SvgWidgetProps) {
  return (
    <View style={toViewStyle(style)}>
      <SvgXml xml={String(svg)} width="100%" height="100%" />
    </View>
  );
}

function renderText({ style = {}, text, maxLines }: TextWidgetProps) {
  const { color, fontFamily, fontSize = 12, marginVertical, textAlign } = style;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return (
    <Text
      numberOfLines={maxLines}
      style={{ color, fontFamily, fontSize, lineHeight, marginVertical, textAlign }}
    >
      {text}
    </Text>
  );
}

function toViewStyle({
  width,
  height,
  flexGap,
  backgroundGradient,
  rotation,
  ...style
}: FlexWidgetStyle = {}): ViewStyle {
  return { ...style, width: toDimension(width), height: toDimension(height), gap: flexGap };
}

function toDimension(size: FlexWidgetStyle['width']): DimensionValue | undefined {
  if (size === 'match_parent') return '100%';
  return size === 'wrap_content' ? undefined : size;
}
