import { useEffect, useState } from 'react';
import { useServices } from '../context/services';
import type { Enrolment } from '../types/services';
import { useAppSelector } from './store';

/** Null until known. Checked again on return, since it is changed in the system settings. */
export function useEnrolment(): Enrolment | null {
  const { biometrics, crashReporter } = useServices();
  const isActive = useAppSelector(state => state.lock.presence === 'active');
  const [enrolment, setEnrolment] = useState<Enrolment | null>(null);

  useEffect(() => {
    if (isActive) biometrics.checkEnrolment().then(setEnrolment, crashReporter.record);
  }, [biometrics, crashReporter, isActive]);

  return enrolment;
}
