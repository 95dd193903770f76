import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { capped, type Colour, TYPE, useColours } from './theme';

interface Props extends TextProps {
  readonly kind?: keyof typeof TYPE;
  readonly colour?: Colour;
  /** Makes it a heading of this level. */
  readonly level?: 1 | 2;
}

export function Text({ kind = 'body', colour = 'ink', level, style, ...props }: Props): ReactElement {
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <NativeText
      {...heading}
      {...props}
      style={[
        TYPE[kind],
        capped(TYPE[kind], props.maxFontSizeMultiplier),
        { color: useColours()[colour], flexShrink: 1 },
        style,
      ]}
    />
  );
}

export function Hint(props: Props): ReactElement {
  return <Text kind="small" colour="muted" {...props} />;
}
