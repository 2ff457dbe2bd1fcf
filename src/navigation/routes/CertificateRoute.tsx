import {CertificateScreen} from '../../components/certificate/CertificateScreen';
import {useClimb} from '../../hooks/useClimb';
import type {RouteProps} from '../types';

export function CertificateRoute({navigation}: RouteProps<'Certificate'>) {
  const {climber, certificate} = useClimb();
  if (!certificate) {
    return null;
  }
  return (
    <CertificateScreen
      name={climber.name}
      certificate={certificate}
      onBack={navigation.goBack}
    />
  );
}
