export interface VoyageState {
  reportedDestLocode: string | null;
  predictedDestLocode: string | null;
  etaPredicted: number | null;
}

export interface VoyageFact {
  kind: 'destinationSet';
  locode: string;
  predicted: boolean;
  at: number;
}
