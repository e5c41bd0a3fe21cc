import { addressLines } from '@insurance/domain/address';
import { wallClockAt } from '@insurance/domain/wall-clock';
import type { Customer } from '../../api/sync';
import { randomUUID } from '../../device/random';
import type { Account, Party, Statement } from './statement';

const unknownParty: Party = {
  holderName: '',
  holderAddress: '',
  holderContact: '',
  vehicle: '',
  plate: '',
  insurer: '',
  policyNumber: '',
  holderDrove: true,
  driverName: '',
  driverAddress: '',
  licence: '',
};

const blankAccount: Account = { impact: '', damage: '', circumstances: [], remarks: '' };

/** A motor contract names its object as "make and model, plate", or by its plate alone. */
function vehicleOf(insuredObject: string) {
  const parts = insuredObject.split(', ');
  return { plate: parts.at(-1) ?? '', vehicle: parts.slice(0, -1).join(', ') };
}

export function newStatement(
  customer: Customer | undefined,
  contract: Customer['contracts'][number] | undefined,
  insurerName = '',
): Statement {
  const ours: Party = {
    ...unknownParty,
    ...(customer && {
      holderName: customer.name,
      holderAddress: addressLines(customer.address).join(', '),
      holderContact: customer.phone ?? customer.email ?? '',
    }),
    ...(contract && {
      ...vehicleOf(contract.insuredObject ?? ''),
      insurer: insurerName,
      policyNumber: contract.number,
    }),
  };
  return {
    id: randomUUID(),
    contractId: contract?.id ?? null,
    scene: {
      ...wallClockAt(new Date()),
      place: '',
      injuries: '',
      otherDamage: false,
      witnesses: '',
    },
    parties: { A: ours, B: unknownParty },
    accounts: { A: blankAccount, B: blankAccount },
    sketch: {
      road: 'straight',
      vehicles: { A: { at: [170, 90], heading: 0 }, B: { at: [170, 170], heading: 0 } },
      strokes: [],
    },
    signatures: {},
  };
}
