interface Job {
  /** The first name, folded. */
  name: string;
  /** A key for each phone number and e-mail address. */
  contacts: string[];
  vehicleId: string;
  imported: boolean;
}

/** A family shares a number. More names than this mean a fleet's desk, or a stand-in such as none@dealer. */
const MOST_NAMES_ON_A_CONTACT = 3;

/** Gives those of a job's contacts that say who someone is. */
function personalContacts(jobs: Job[]) {
  const names = new Map<string, Set<string>>();
  for (const { name, contacts } of jobs.filter((job) => job.name))
    for (const contact of contacts) names.set(contact, (names.get(contact) ?? new Set<string>()).add(name));
  return (job: Job) =>
    job.contacts.filter((contact) => (names.get(contact)?.size ?? 0) <= MOST_NAMES_ON_A_CONTACT);
}

/** Groups the items that share a tie, directly or through others. The order is kept. */
function joined<Item>(items: Item[], tiesOf: (item: Item) => string[]): Item[][] {
  const leaders = new Map<Item | string, Item | string>();
  const leaderOf = (member: Item | string): Item | string => {
    const next = leaders.get(member);
    return next === undefined ? member : leaderOf(next);
  };
  for (const item of items) {
    for (const tie of tiesOf(item)) {
      const [own, other] = [leaderOf(item), leaderOf(tie)];
      if (own !== other) leaders.set(own, other);
    }
  }
  const groups = new Map(items.map((item) => [leaderOf(item), [] as Item[]]));
  for (const item of items) groups.get(leaderOf(item))?.push(item);
  return [...groups.values()];
}

/**
 * There is no customer record. Jobs are one customer's if they share a first name and either a contact or a car.
 * Gives the jobs of each customer who has one of `matches` or shares its contact, with their cars' imported past jobs.
 */
export function customersAmong<Found extends Job>(jobs: Found[], matches: Found[]): Found[][] {
  const personal = personalContacts(jobs);
  const tiesOf = (job: Found) => [job.vehicleId, ...personal(job)];
  const [matched, matchedContacts] = [new Set(matches), new Set(matches.flatMap(personal))];
  const past = jobs.filter(({ imported }) => imported);

  const booked = jobs.filter(({ imported }) => !imported);
  const named = joined(booked, (job) => tiesOf(job).map((tie) => `${job.name} ${tie}`))
    .filter((own) =>
      own.some((job) => matched.has(job) || personal(job).some((key) => matchedContacts.has(key))),
    )
    .map((own) => {
      const ties = new Set(own.flatMap(tiesOf));
      return [...own, ...past.filter((job) => tiesOf(job).some((tie) => ties.has(tie)))];
    });
  // They may be an earlier owner's, so they are offered by themselves too.
  const nameless = joined(past, ({ vehicleId }) => [vehicleId]);
  return [...named, ...nameless.filter((ofCar) => ofCar.some((job) => matched.has(job)))];
}
