import { themedStyles } from '../../styles';

export const useBlockStyles = themedStyles(({ colours }) => ({
  worked: { backgroundColor: colours.okTint, borderColor: colours.ok },
  running: { backgroundColor: colours.action, borderColor: colours.action },
  toCome: { backgroundColor: colours.actionTint, borderColor: colours.action, borderStyle: 'dashed' },
  heldUp: { backgroundColor: colours.recommendedTint, borderColor: colours.recommended },
  other: { backgroundColor: colours.line, borderColor: colours.quiet },
  overrun: { backgroundColor: colours.urgent, borderColor: colours.urgent },
  close: {
    backgroundColor: colours.recommendedTint,
    borderColor: colours.recommended,
    borderStyle: 'dashed',
  },
  late: { backgroundColor: colours.urgentTint, borderColor: colours.urgent, borderStyle: 'dashed' },
}));
