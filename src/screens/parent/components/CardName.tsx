import { RowName } from '@/components/FittedName';

// A card's padding, an avatar, and an arrow or a button, with their gaps.
const BESIDE = 146;

/** A child's name beside their avatar on a card. */
export const CardName = ({ name }: { name: string }) => (
  <RowName name={name} kind="largeBold" beside={BESIDE} />
);
