/** The annotations of one person that a set of exports shares. */
interface SharedAnnotations {
  readonly name: string;
  readonly exportIndices: Set<number>;
  paragraphs: string[];
  isBookmarked: boolean;
  homeTime: number;
  /** Every `SharedAnnotations` that this one has absorbed, and its own. */
  readonly ids: number[];
}

/** What the app must show, stated by names and without records, fingerprints or storage. */
export class AnnotationModel {
  private entries: SharedAnnotations[] = [];
  private pairs: [number, number][] = [];
  private backup: { id: number; paragraphs: string[] }[] = [];
  private counter = 0;

  clone() {
    return Object.assign(new AnnotationModel(), structuredClone({ ...this }));
  }

  editNote(exportIndex: number, name: string, text: string) {
    if (text || this.findEntry(exportIndex, name))
      this.findOrAddEntry(exportIndex, name).paragraphs = text ? [text] : [];
  }

  toggleBookmark(exportIndex: number, name: string) {
    const entry = this.findOrAddEntry(exportIndex, name);
    entry.isBookmarked = !entry.isBookmarked;
  }

  setHomePerson(exportIndex: number, name: string) {
    for (const entry of this.listEntries(exportIndex)) entry.homeTime = 0;
    this.findOrAddEntry(exportIndex, name).homeTime = ++this.counter;
  }

  dismissPair(exportIndex: number, firstName: string, secondName: string) {
    const [first, second] = [firstName, secondName].map((name) =>
      this.findOrAddEntry(exportIndex, name),
    );
    this.pairs.push([first.ids[0], second.ids[0]]);
  }

  undismissPair(exportIndex: number, firstName: string, secondName: string) {
    const entries = [firstName, secondName].map((name) => this.findEntry(exportIndex, name));
    this.pairs = this.pairs.filter(
      (ids) => !ids.every((id) => entries.includes(this.getEntry(id))),
    );
  }

  /** `names` are those of the export's people who can be matched with certainty. */
  acceptOffer(exportIndex: number, names: readonly string[]) {
    const offeredEntries = this.entries.filter(
      (entry) =>
        names.includes(entry.name) && !entry.exportIndices.has(exportIndex) && this.isInUse(entry),
    );
    for (const entry of offeredEntries) {
      const target = this.findOrAddEntry(exportIndex, entry.name);
      entry.exportIndices.forEach((index) => target.exportIndices.add(index));
      target.paragraphs.push(...entry.paragraphs);
      target.isBookmarked ||= entry.isBookmarked;
      target.homeTime = Math.max(target.homeTime, entry.homeTime);
      target.ids.push(...entry.ids);
      this.entries = this.entries.filter((other) => other !== entry);
    }
  }

  backUp() {
    this.backup = this.entries.map(({ ids, paragraphs }) => ({
      id: ids[0],
      paragraphs: [...paragraphs],
    }));
  }

  /** An earlier text joins an edited note. Nothing that was deleted returns. */
  restore() {
    for (const { id, paragraphs } of this.backup) {
      const entry = this.getEntry(id);
      if (entry.paragraphs.length > 0)
        entry.paragraphs = [...new Set([...entry.paragraphs, ...paragraphs])];
    }
  }

  /** Has the shape of `readStoredAnnotations`, with each note as its sorted paragraphs. */
  describeExport(exportIndex: number) {
    const entries = this.listEntries(exportIndex);
    const homeTime = Math.max(1, ...entries.map((entry) => entry.homeTime));
    const pairs = this.pairs
      .map((ids) => ids.map((id) => this.getEntry(id)))
      .filter((pair) => pair.every((entry) => entries.includes(entry)))
      .map((pair) =>
        pair
          .map(({ name }) => name)
          .sort()
          .join(' / '),
      );
    return {
      notes: Object.fromEntries(
        entries
          .filter(({ paragraphs }) => paragraphs.length > 0)
          .map(({ name, paragraphs }) => [name, [...paragraphs].sort()])
          .sort(),
      ),
      bookmarks: entries.flatMap(({ name, isBookmarked }) => (isBookmarked ? [name] : [])).sort(),
      home: entries.find((entry) => entry.homeTime === homeTime)?.name ?? null,
      pairs: [...new Set(pairs)].sort(),
    };
  }

  countNotes() {
    return this.entries.filter(({ paragraphs }) => paragraphs.length > 0).length;
  }

  private isInUse({ ids, paragraphs, isBookmarked, homeTime }: SharedAnnotations) {
    const isInPair = this.pairs.flat().some((id) => ids.includes(id));
    return paragraphs.length > 0 || isBookmarked || homeTime > 0 || isInPair;
  }

  private getEntry(id: number) {
    return this.entries.find(({ ids }) => ids.includes(id))!;
  }

  private listEntries(exportIndex: number) {
    return this.entries.filter(({ exportIndices }) => exportIndices.has(exportIndex));
  }

  private findEntry(exportIndex: number, name: string) {
    return this.listEntries(exportIndex).find((entry) => entry.name === name);
  }

  private findOrAddEntry(exportIndex: number, name: string) {
    const existingEntry = this.findEntry(exportIndex, name);
    if (existingEntry) return existingEntry;
    const annotations = { paragraphs: [], isBookmarked: false, homeTime: 0 };
    const exportIndices = new Set([exportIndex]);
    const entry: SharedAnnotations = { name, exportIndices, ids: [++this.counter], ...annotations };
    this.entries.push(entry);
    return entry;
  }
}
