import type { CSSProperties, HTMLAttributes } from 'react';
import { StyleSheet } from 'react-native';
import { shielded } from './doubleTap';
import type { BoxProps, TouchableProps, WordsProps } from './primitives';
import { quickTap } from './quickTap.web';
import './primitives.css';

// react-native-web's own components run a dozen hooks and resolve their style afresh at every render, which was
// most of a tap's cost.

type Css = [className: string, inline: CSSProperties | null];

interface Branch {
  css?: Css;
  next: WeakMap<object, Branch>;
}

const known: Branch = { next: new WeakMap() };

function follow(from: Branch, style: unknown): Branch {
  if (Array.isArray(style)) return style.reduce(follow, from);
  if (!style) return from;
  const branch = from.next.get(style) ?? { next: new WeakMap() };
  from.next.set(style, branch);
  return branch;
}

/** Each run of style objects is resolved once. On the web, `StyleSheet` is also the function that does it. */
function styled(base: string, style: unknown) {
  const [names, inline] = (follow(known, style).css ??= (StyleSheet as unknown as (style: unknown) => Css)([
    style,
  ]));
  return { className: `${base} ${names}`, style: inline ?? undefined };
}

type Attributes = HTMLAttributes<HTMLElement>;

export function Box({ style, testID, accessible, collapsable, ...rest }: BoxProps) {
  return <div {...(rest as Attributes)} data-testid={testID} {...styled('box', style)} />;
}

export function Words({
  style,
  testID,
  numberOfLines: lines,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...rest
}: WordsProps) {
  const look = !lines
    ? styled('words', style)
    : lines === 1
      ? styled('words one-line', style)
      : styled('words few-lines', [style, { WebkitLineClamp: lines }]);
  return <span {...(rest as Attributes)} data-testid={testID} {...look} />;
}

export function Touchable({
  style,
  testID,
  onPress,
  quick,
  repeatable,
  disabled,
  accessibilityHint,
  ...rest
}: TouchableProps) {
  const press = disabled ? undefined : shielded(onPress, { quick, repeatable });
  return (
    <button
      type="button"
      role="button"
      {...(rest as Attributes)}
      data-testid={testID}
      {...styled('box', style)}
      // A clock button is off for a moment after each press, and `disabled` would drop the keyboard's focus.
      {...(quick ? { 'aria-disabled': disabled } : { disabled })}
      ref={quick && press ? quickTap(press) : undefined}
      onClick={press}
    />
  );
}
