/** "Ridge–Valley 138 kV". Many line names state their voltage already. */
export function nameWithVoltage(name: string, voltageKv: number): string {
  return /\d\s*kV/i.test(name) ? name : `${name} ${voltageKv} kV`
}
