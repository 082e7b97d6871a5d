import { createStylesHook } from './theme';
import { RADIUS, SPACE, TOUCH_SIZE } from './tokens';

export const useInputStyles = createStylesHook(({ colors, type }) => ({
  box: {
    minHeight: TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // The box around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  prominentInput: {
    minHeight: 60,
    fontSize: type.figure.fontSize,
    fontWeight: type.figure.fontWeight,
  },
}));
