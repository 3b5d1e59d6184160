import type { Figures } from '@workshop/core/api/figures';

// Worked by hand, in minutes. Sold time, and the time on those jobs, count on the day of completion.
//
//               attended  on jobs  sold                        on completed jobs
// Tom  Mon 28     450       240    150 + 48 + 2 × 18 = 234     240
//      Tue 29     480       180    ¾ of 300 = 225              180
//      Wed 30     480       480    none                        none
//      Thu 1      480       180    600 + 48 = 648              480 + 180 = 660
//      Fri 2      240       120    90                          120
// Jo   Mon 28     240       150    180                         150
//      Tue 29     420        60    ¼ of 300 = 75               60
//      Wed 30     450        90    none                        none
//      Thu 1      240        30    120                         90 + 30 = 120
//      Fri 2      240      none    none                        none
// Ten bays, daily 4500     4200    4800                        4200
//
// Quoted in June: two budget tyres 178.00 + pads less 10% 170.10 + pads 189.00 twice = 726.10.
// Approved in June: two mid-range tyres 237.00 + 170.10 = 407.10, or 339.25 without VAT.
// Approved in July: the pads that Tom quoted on 30 June, 189.00, or 157.50 without VAT.

const time = (attended: number, onJobs: number, sold: number, onCompleted: number) => ({
  attended,
  onJobs,
  sold,
  onCompleted,
});

export const JUNE = {
  query: { from: '2027-06-01', to: '2027-06-30' },
  tom: time(1410, 900, 459, 420),
  jo: time(1110, 300, 255, 210),
  workshop: time(16020, 13800, 15114, 13230),
  sales: { jobs: 33, quoted: '726.10', approved: '407.10', withoutVat: '339.25', discounts: '18.90' },
};

export const JULY = {
  query: { from: '2027-07-01', to: '2027-07-02' },
  tom: time(720, 300, 738, 780),
  jo: time(480, 30, 120, 120),
  workshop: time(10200, 8730, 10458, 9300),
  sales: { jobs: 23, quoted: '0.00', approved: '189.00', withoutVat: '157.50', discounts: '0.00' },
};

export const WEEK = {
  query: { from: '2027-06-28', to: '2027-07-02' },
  tom: time(2130, 1200, 1197, 1200),
  jo: time(1590, 330, 375, 330),
  workshop: time(26220, 22530, 25572, 22530),
  sales: { jobs: 56, quoted: '726.10', approved: '596.10', withoutVat: '496.75', discounts: '18.90' },
};

/** To the nearest minute, since the clock ticks on while a finger lands. */
export function timeOf({ attendedSeconds, onJobSeconds, allottedSeconds, workedSeconds }: Figures) {
  const minutes = (seconds: number) => Math.round(seconds / 60);
  return time(
    minutes(attendedSeconds),
    minutes(onJobSeconds),
    minutes(allottedSeconds),
    minutes(workedSeconds),
  );
}

export const salesOf = (figures: Figures) => ({
  jobs: figures.jobsCompleted,
  quoted: figures.urgent.quoted.total,
  approved: figures.urgent.approved.total,
  withoutVat: figures.salesWithoutVat,
  discounts: figures.discountsGiven,
});
