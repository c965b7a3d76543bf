import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';

/** An optional follow-up to a session. Other props go to its Button. */
export default function OfferCard({ title, message, ...buttonProps }) {
  return (
    <Card title={title}>
      <AppText color="textSecondary">{message}</AppText>
      <Button variant="secondary" {...buttonProps} />
    </Card>
  );
}
