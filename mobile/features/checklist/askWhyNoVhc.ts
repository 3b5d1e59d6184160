import { noVhcReasons } from '@workshop/core/vhc/required';
import { ask } from '../../components';

export const askWhyNoVhc = () =>
  ask({
    title: 'Why is there no health check?',
    message: 'This type of job needs one, and not every item is set. Your controller sees the reason.',
    choices: [...noVhcReasons, 'Another reason'].map((reason) => ({
      value: reason,
      label: reason,
      variant: 'plain',
    })),
    cancelLabel: 'Go back',
  });
