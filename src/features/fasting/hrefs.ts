type ArticleId =
  | 'safety'
  | 'breaking-a-fast'
  | 'daniel-foods'
  | 'preparing'
  | 'praying-when-hungry'
  | 'fasting-without-giving-up-food';

export function getArticleHref(articleId: ArticleId): string {
  return `/learn/${articleId}`;
}

export function getCompletionHref(fastId: string): string {
  return `/completion/${fastId}`;
}
