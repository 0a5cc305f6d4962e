import { IconTile, Row, RowCard } from '../ui';

export function DisclaimerPoints() {
  return (
    <RowCard>
      <Row
        leading={<IconTile name="shield-checkmark" />}
        title="Check before you decide"
        meta="Fees, deadlines and requirements change. Verify them with each university and with official government sources."
      />
      <Row
        leading={<IconTile name="document-text" />}
        title="Published figures only"
        meta="“Not published” means none of our sources gives the figure. The university may. We never estimate."
      />
      <Row
        leading={<IconTile name="podium" />}
        title="Pools are a guide"
        meta="They set your grades against an acceptance rate. Even a Safety can say no."
      />
      <Row
        leading={<IconTile name="lock-closed" />}
        title="Yours alone"
        meta="Grades, money and documents stay on this phone. There are no accounts, ads or tracking."
      />
    </RowCard>
  );
}
