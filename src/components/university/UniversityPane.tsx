import { useEffect, useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { placeOf } from '../../rules/countries';
import type { Listing } from '../../rules/listing';
import { selectShortlistItems } from '../../store/selectors/listings';
import { universityOpened } from '../../store/slices/progress';
import { shortlisted, unshortlisted } from '../../store/slices/shortlist';
import { dotted } from '../../utils/words';
import { Button, Column, Heading, optionsOf, Pane, Segments, Text } from '../ui';
import { ApplyingSection } from './ApplyingSection';
import { CostsSection } from './CostsSection';
import { DegreesSection } from './DegreesSection';
import { OverviewSection } from './OverviewSection';

const SECTIONS = {
  overview: OverviewSection,
  costs: CostsSection,
  degrees: DegreesSection,
  applying: ApplyingSection,
};
const SECTION_OPTIONS = optionsOf({
  overview: 'Overview',
  costs: 'Costs',
  degrees: 'Degrees',
  applying: 'Applying',
});

function ShortlistButton({ universityId }: { universityId: string }) {
  const dispatch = useAppDispatch();
  const isShortlisted = useAppSelector(selectShortlistItems).some(
    item => item.universityId === universityId,
  );
  return isShortlisted ? (
    <Button
      kind="secondary"
      icon="bookmark"
      label="Remove from shortlist"
      onPress={() => dispatch(unshortlisted(universityId))}
    />
  ) : (
    <Button
      label="Add to shortlist"
      onPress={() => dispatch(shortlisted({ universityId, addedAt: new Date().toISOString() }))}
    />
  );
}

/**
 * Everything about one university: a screen of its own on a phone, and beside the list on a tablet.
 */
export function UniversityPane({ listing, header }: { listing: Listing; header?: ReactNode }) {
  const dispatch = useAppDispatch();
  const [section, setSection] = useState<keyof typeof SECTIONS>('overview');
  const { university } = listing;
  const Contents = SECTIONS[section];

  useEffect(() => {
    dispatch(universityOpened());
  }, [dispatch]);

  return (
    <Pane header={header} footer={<ShortlistButton universityId={university.id} />}>
      <Column gap="hair">
        <Text preset="label" ink="accent">
          {dotted(
            placeOf(university),
            university.country === 'JP' && 'English-taught degrees only',
          )}
        </Text>
        <Heading preset="title">{university.name}</Heading>
      </Column>
      <Segments options={SECTION_OPTIONS} value={section} onChange={setSection} />
      <Contents listing={listing} />
    </Pane>
  );
}
