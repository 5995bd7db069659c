import { Text as NativeText } from 'react-native';
import { inCapitals } from '../i18n/platform';
import { enlarged, type } from '../theme/index.js';

// Big type is already large; letting it triple would push single words off the screen.
const MAX_SCALE = { display: 1.2, title: 1.3, figure: 1.5, heading: 1.6 };

/** `variant` is a role in theme/styles.js. `level` makes it a heading for screen readers. */
export function Text({
  variant = 'body',
  maxFontSizeMultiplier = MAX_SCALE[variant],
  color,
  centred,
  level,
  style,
  children,
  ...rest
}) {
  const look = [type[variant], color && { color }, centred && { textAlign: 'center' }, style];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={enlarged(look, maxFontSizeMultiplier)}
      {...rest}
    >
      {variant === 'overline' ? inCapitals(children) : children}
    </NativeText>
  );
}
