import type {ImportField} from './fields';

/**
 * Normalized header names for each field, best first. They cover our own exports
 * and those of Vyapar, Loyverse, Zoho, Shopify, Square and Tally. A trailing *
 * matches any suffix, because Square appends the location's name.
 */
export const HEADER_ALIASES: Record<ImportField, string> = {
  name: 'itemname productname nameofitem stockitemname stockitem customername suppliername vendorname partyname displayname contactname ledgername nameofledger name fullname title firstname item product customer supplier party particulars companyname itemdescription description नाम பெயர்',
  nameSuffix: 'packsize variationname lastname surname',
  price:
    'discountedsellingprice discountedprice offerprice saleprice salesprice sellingprice standardsellingprice variantprice salesrate salerate sellingrate unitprice price retailprice rate कीमत दाम விலை',
  code: 'barcode variantbarcode barcodeno barcodenumber gtin ean ean13 upc isbn13 isbn itemcode productcode code partno partnumber',
  sku: 'sku variantsku isbn isbn10 upc itemcode productcode code alias',
  stockQty:
    'currentstockquantity currentstock stockonhand instock variantinventoryqty inventoryquantity availablequantity currentquantity* closingstock closingquantity closingbalancequantity stock stockqty stockquantity openingstock openingstockquantity openingquantity openingqty openingbalancequantity openingbalance quantity qty',
  taxPercent:
    'taxrate gstrate intrastatetaxrate igstrate integratedtaxrate taxpercentage taxpercent gstpercent gst vatrate vat tax',
  mrp: 'mrp defaultmrp maximumretailprice variantcompareatprice compareatprice',
  cost: 'purchaseprice costprice cost costperitem defaultunitcost unitcost purchaserate purchasecost standardcost openingbalancerate openingrate',
  unit: 'unit baseunit usageunit units uom unitofmeasure',
  category:
    'category categoryname reportingcategory categories itemcategory productcategory stockgroup groupname group under',
  hsn: 'hsn hsncode hsnsac hsnsaccode',
  priceIncludesTax:
    'priceincludestax inclusiveoftax taxinclusive taxincluded inclusive',
  reorderLevel:
    'reorderlevel reorderpoint minimumstockquantity minimumstock minstock lowstock stockalertcount*',
  brand: 'brand manufacturer vendor publisher',
  author: 'author authors',
  size: 'option1value optionvalue1 size',
  colour: 'option2value optionvalue2 colour color',
  productName: 'variantof',
  productKey: 'handle urlhandle',
  tracksStock: 'trackstock trackinventory',
  warrantyMonths: 'warrantymonths warrantyinmonths',
  extraCode: 'othercode1',
  packUnit: 'pack1unit',
  packQty: 'pack1quantity',
  packPrice: 'pack1price',
  packCode: 'pack1code',
  rulePriceList: 'specialprice1list',
  ruleMinQty: 'specialprice1fromquantity',
  rulePrice: 'specialprice1',
  isQuickPick: 'showastile',
  active: 'active availableforsale status',
  id: 'counterfoilid',
  phone:
    'mobile mobileno mobilenumber mobilephone primarymobileno phone phoneno phonenumber contactno contactnumber defaultaddressphone whatsapp',
  openingBalance:
    'closingbalance balance currentbalance outstanding outstandingbalance dues amountdue openingbalance',
  address:
    'address billingaddress defaultaddressaddress1 streetaddress1 address1',
  taxId:
    'gstin gstinuin gstinno gstno gstnumber gstidentificationnumber taxid vatnumber',
  state: 'state billingstate statename',
  creditLimit: 'creditlimit',
  optInOffers: 'acceptsoffers optinoffers optin acceptssmsmarketing',
  priceList: 'pricelist',
};

/**
 * Lowercases a header and drops punctuation and bracketed parts: "Price [Main store]"
 * becomes "price". Shopify's "Size (product.metafields…)" keeps its suffix, because it
 * lists the sizes of a whole product.
 */
export function normalizeHeader(header: string): string {
  return header
    .toLowerCase()
    .replace(
      /\[[^[\]]*\]|\((?!product\.metafields)[^()]*\)|[^\p{L}\p{M}\p{N}]/gu,
      '',
    );
}

/** Such a column holds stock in one file and pack sizes in another. */
export function isBareQuantityHeader(header: string): boolean {
  return ['quantity', 'qty'].includes(normalizeHeader(header));
}
