import { useState } from 'react';
import { AddressStep, type Method } from './AddressStep';
import { ProofStep } from './ProofStep';

export function SignInScreen() {
  const [{ email, method }, setStep] = useState<{ email: string; method?: Method }>({ email: '' });
  if (!method) return <AddressStep email={email} onNext={setStep} />;
  return (
    <ProofStep
      key={method}
      email={email}
      method={method}
      onMethod={next => setStep({ email, method: next })}
    />
  );
}
