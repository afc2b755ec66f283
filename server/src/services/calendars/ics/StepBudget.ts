/** Bounds the work that one series or zone definition can demand. */
export class StepBudget {
  private stepCount = 0;

  constructor(private readonly maxStepCount: number) {}

  spendSteps(stepCount: number): void {
    this.stepCount += stepCount;
    if (this.stepCount > this.maxStepCount) {
      throw new RangeError(`expansion exceeds ${this.maxStepCount} steps`);
    }
  }

  /** Spends `stepsPerPart` on each part, and stops splitting once the budget cannot cover more. */
  splitText(text: string, separator: string, stepsPerPart: number): string[] {
    const parts = text.split(separator, this.maxStepCount + 1);
    this.spendSteps(parts.length * stepsPerPart);
    return parts;
  }
}
