import type { ReportFinding, VhcReport } from '@workshop/core/api/vhc-records';
import { ledgerOf } from '@workshop/core/report/ledger';
import { methodWords } from '@workshop/core/report/words';
import { Button, Notice } from '../../components';
import { useMoney } from '../../contexts/useMoney';

interface Props {
  report: VhcReport;
  agreed: ReportFinding[];
  onClose: () => void;
  onCatchUp: () => void;
}

/** Takes the place of Record once the offer that was being read out has been confirmed or changed by someone else. */
export function Overtaken({ report: { confirmedName, confirmedMethod }, agreed, onClose, onCatchUp }: Props) {
  const money = useMoney();
  return confirmedMethod ? (
    <>
      <Notice
        tone="recommended"
        title="Already answered"
        message={`${confirmedName} has just confirmed ${methodWords[confirmedMethod]}, and ${money(ledgerOf(agreed).total)} is approved on this job. Amend that if you were told otherwise.`}
      />
      <Button label="See their decision" onPress={onClose} />
    </>
  ) : (
    <>
      <Notice
        tone="recommended"
        title="The health check has changed"
        message="Read out whatever has changed. Answers to the rest are kept."
      />
      <Button label="Show the new version" onPress={onCatchUp} />
    </>
  );
}
