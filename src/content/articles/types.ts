export type ArticleId =
  | 'what-is-fasting'
  | 'types-of-fasts'
  | 'spiritual-benefits'
  | 'safety'
  | 'breaking-a-fast'
  | 'preparing'
  | 'praying-when-hungry'
  | 'daniel-foods'
  | 'fasting-without-giving-up-food'
  | 'fasting-as-a-church';

export interface Article {
  id: ArticleId;
  title: string;
  summary: string;
  section: 'basics' | 'health' | 'practice';
  /** Markdown. Each link targets `/passage/<OSIS reference>` or `/learn/<ArticleId>`. */
  body: string;
}
