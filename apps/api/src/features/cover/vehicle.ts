interface Vehicle {
  tag: string | null;
  vehicleMake: string | null;
  vehicleNumber: string | null;
}

/** What a contract names as insured. Null while nothing is known. */
export const describeVehicle = ({ tag, vehicleMake, vehicleNumber }: Vehicle) =>
  [vehicleMake, tag ?? vehicleNumber].filter(Boolean).join(', ') || null;
