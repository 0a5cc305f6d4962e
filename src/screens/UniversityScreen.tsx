import { BackHeader, Page } from '../components/ui';
import { UniversityPane } from '../components/university/UniversityPane';
import { useAppSelector } from '../hooks/store';
import type { ScreenProps } from '../navigation/routes';
import { selectListings } from '../store/selectors/listings';

export function UniversityScreen({ route }: ScreenProps<'University'>) {
  const listing = useAppSelector(selectListings).get(route.params.id);
  return <Page>{listing && <UniversityPane listing={listing} header={<BackHeader />} />}</Page>;
}
