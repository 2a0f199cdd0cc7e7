import type {ReactElement} from 'react';
import {lineHeightOf} from '../theme/metrics';
import {widthInEms} from '../utils/textWidth';
import {Text, type TextProps} from './Text';

interface Props extends Pick<TextProps, 'tone' | 'testID'> {
  text: string;
  fontSize: number;
  maxWidth: number;
}

/** A bold amount in a fixed space. It shrinks to fit, because a cut-off amount is a wrong amount. */
export function Figure({
  text,
  fontSize,
  maxWidth,
  ...props
}: Props): ReactElement {
  const fitted = Math.min(fontSize, Math.floor(maxWidth / widthInEms(text)));
  return (
    <Text
      bold
      allowFontScaling={false}
      {...props}
      style={{fontSize: fitted, lineHeight: lineHeightOf(fontSize)}}>
      {text}
    </Text>
  );
}
