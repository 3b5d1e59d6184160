import type { Role } from '@workshop/core/api/route';
import type { ComponentType } from 'react';
import { FinishTimeQuestion } from '../../features/clock/FinishTimeQuestion';
import { InterruptionNews } from '../../features/clock/InterruptionNews';
import { TimeReminders } from '../../features/clock/TimeReminders';
import { PartsNewsWatcher } from '../../features/parts/UnreadNotes';
import { PriceChangeWatcher } from '../../features/quote/PriceChangeWatcher';
import { AnswerWatcher } from '../../features/report/AnswerWatcher';
import { StoppedSendWatcher } from '../../features/report/StoppedSendWatcher';
import { ReviewNewsWatcher, ReviewQueueWatcher } from '../../features/review/ReviewWatchers';
import { PricesWantedWatcher } from '../../features/price-requests/PricesWanted';
import { ClockLinkAnswer } from '../../features/voice/ClockLinkAnswer';
import { TimeAnswerWatcher, TimeRequestWatcher } from '../../features/due-time/TimeWatchers';

/** Components that run whichever screen is open, such as reminders and toasts for news. */
const watchers: Record<Role, ComponentType[]> = {
  technician: [
    TimeReminders,
    TimeAnswerWatcher,
    FinishTimeQuestion,
    InterruptionNews,
    ClockLinkAnswer,
    AnswerWatcher,
    StoppedSendWatcher,
    PartsNewsWatcher,
    PriceChangeWatcher,
    ReviewNewsWatcher,
  ],
  controller: [TimeRequestWatcher, StoppedSendWatcher, PriceChangeWatcher, ReviewQueueWatcher],
  parts: [PricesWantedWatcher],
};

export function Watchers({ role }: { role: Role }) {
  return watchers[role].map((Watcher, index) => <Watcher key={index} />);
}
