/** A long list that draws only the rows in view. Browsers need more care; see the web twin. */
export { FlashList as List, type FlashListRef as ListRef, type ListRenderItem } from '@shopify/flash-list';
