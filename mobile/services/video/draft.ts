/** Names the preference that holds the id of a recording which was kept but not yet submitted. */
export const draftPreference = (owner: string, jobId = '') => `videoDraft ${owner} ${jobId}`;
