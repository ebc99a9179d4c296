/** The export formats of the marketplaces. A column that affects an order's total is required. */
import { decodeHTMLStrict } from 'entities/decode';

import type { CsvProblemCode } from '../csv/csvProblem';
import type { DateOrder } from '../csv/parseDate';
import type { ImportLayout, ImportSource } from './importFields';

export interface Preset {
  /** Written before the order number in each order's notes. */
  name: string;
  /** `refusal` marks an export of the source that cannot be imported. */
  layouts: (ImportLayout & { refusal?: CsvProblemCode })[];
  /** For exports without a currency or country column. */
  currency?: string;
  countryCode?: string;
  /** Applies unless the file's dates prove another order. */
  dateOrder?: DateOrder;
  decodeText?: (text: string) => string;
}

/** British accounts write "Delivery" and "Posted". */
const etsy: Preset = {
  name: 'Etsy',
  dateOrder: 'monthFirst',
  decodeText: decodeHTMLStrict,
  layouts: [
    {
      recordType: 'orders',
      requiredColumns: {
        orderKey: ['Order ID'],
        orderDate: ['Sale Date'],
        itemName: ['Item Name'],
        quantity: ['Quantity'],
        unitPrice: ['Price'],
        discount: ['Discount Amount'],
        // Already net of "Shipping Discount".
        shippingFee: ['Order Shipping', 'Order Delivery'],
        currency: ['Currency'],
      },
      optionalColumns: {
        variation: ['Variations'],
        tax: ['Order Sales Tax'],
        valueAddedTax: ['VAT Paid by Buyer'],
        paymentDate: ['Date Paid'],
        shippedDate: ['Date Shipped', 'Date Posted', 'Date Dispatched'],
        buyerName: ['Buyer'],
        customerName: ['Ship Name', 'Delivery Name'],
        address1: ['Ship Address1', 'Delivery Address1'],
        address2: ['Ship Address2', 'Delivery Address2'],
        city: ['Ship City', 'Delivery City'],
        region: ['Ship State', 'Delivery State'],
        postalCode: ['Ship Zipcode', 'Delivery Zipcode'],
        country: ['Ship Country', 'Delivery Country'],
      },
    },
    {
      recordType: 'orders',
      refusal: 'etsyOrdersExport',
      requiredColumns: { quantity: ['Number of Items'] },
      optionalColumns: {},
    },
  ],
};

const shopify: Preset = {
  name: 'Shopify',
  layouts: [
    {
      recordType: 'orders',
      requiredColumns: {
        orderKey: ['Name'],
        orderDate: ['Created at'],
        itemName: ['Lineitem name'],
        quantity: ['Lineitem quantity'],
        unitPrice: ['Lineitem price'],
        // Already includes "Lineitem discount".
        discount: ['Discount Amount'],
        shippingFee: ['Shipping'],
        currency: ['Currency'],
      },
      optionalColumns: {
        tax: ['Taxes'],
        total: ['Total'],
        status: ['Fulfillment Status'],
        shippedDate: ['Fulfilled at'],
        cancelledDate: ['Cancelled at'],
        paymentStatus: ['Financial Status'],
        paymentDate: ['Paid at'],
        notes: ['Notes'],
        email: ['Email'],
        phone: ['Shipping Phone'],
        otherPhone: ['Phone'],
        customerName: ['Shipping Name'],
        company: ['Shipping Company'],
        address1: ['Shipping Address1'],
        address2: ['Shipping Address2'],
        city: ['Shipping City'],
        region: ['Shipping Province'],
        postalCode: ['Shipping Zip'],
        country: ['Shipping Country'],
        billingName: ['Billing Name'],
        billingCompany: ['Billing Company'],
        billingAddress1: ['Billing Address1'],
        billingAddress2: ['Billing Address2'],
        billingCity: ['Billing City'],
        billingRegion: ['Billing Province'],
        billingPostalCode: ['Billing Zip'],
        billingCountry: ['Billing Country'],
      },
    },
    {
      recordType: 'customers',
      requiredColumns: { firstName: ['First Name'], lastName: ['Last Name'], email: ['Email'] },
      optionalColumns: {
        company: ['Default Address Company', 'Company'],
        address1: ['Default Address Address1', 'Address1'],
        address2: ['Default Address Address2', 'Address2'],
        city: ['Default Address City', 'City'],
        region: ['Default Address Province Code', 'Province Code', 'Province'],
        postalCode: ['Default Address Zip', 'Zip'],
        country: ['Default Address Country Code', 'Country Code', 'Country'],
        phone: ['Phone'],
        otherPhone: ['Default Address Phone'],
        customerNotes: ['Note'],
      },
    },
    {
      recordType: 'products',
      requiredColumns: {
        handle: ['Handle', 'URL handle'],
        productName: ['Title'],
        unitPrice: ['Variant Price', 'Price'],
      },
      optionalColumns: {
        option1: ['Option1 Value'],
        option2: ['Option2 Value'],
        option3: ['Option3 Value'],
        sku: ['Variant SKU', 'SKU'],
        unitCost: ['Cost per item'],
        category: ['Type'],
        productStatus: ['Status'],
      },
    },
  ],
};

const minne: Preset = {
  name: 'minne',
  currency: 'JPY',
  countryCode: 'JP',
  layouts: [
    {
      recordType: 'orders',
      requiredColumns: {
        orderKey: ['注文ID'],
        orderDate: ['注文日'],
        status: ['注文状況'],
        itemName: ['作品名'],
        quantity: ['数量'],
        unitPrice: ['販売価格'],
        shippingFee: ['注文の送料'],
      },
      optionalColumns: {
        total: ['注文の合計'],
        leadTimeDays: ['発送までの目安'],
        paymentDate: ['入金確認日'],
        shippedDate: ['発送日'],
        notes: ['備考'],
        buyerName: ['注文者の氏名'],
        customerName: ['配送先の氏名'],
        postalCode: ['配送先の郵便番号'],
        address1: ['配送先の住所1'],
        address2: ['配送先の住所2'],
        phone: ['配送先の電話番号'],
      },
    },
  ],
};

const creema: Preset = {
  name: 'Creema',
  currency: 'JPY',
  countryCode: 'JP',
  layouts: [
    {
      recordType: 'orders',
      requiredColumns: {
        orderKey: ['注文ID'],
        orderDate: ['購入日'],
        status: ['ステータス'],
        itemName: ['作品タイトル'],
        quantity: ['数量'],
        // Includes the prices of the options, unlike 作品単価.
        unitPrice: ['作品価格'],
        shippingFee: ['送料・ラッピング'],
        discount: ['(-)作家クーポン'],
      },
      optionalColumns: {
        variation: ['種類'],
        option1: ['オプション1'],
        option2: ['オプション2'],
        option3: ['オプション3'],
        option4: ['オプション4'],
        option5: ['オプション5'],
        total: ['合計金額'],
        deadline: ['発送予定日'],
        paymentDate: ['支払い日'],
        shippedDate: ['発送日'],
        notes: ['備考'],
        sellerNotes: ['メモ'],
        buyerName: ['取引相手'],
        customerName: ['氏名'],
        postalCode: ['郵便番号'],
        address1: ['住所'],
        phone: ['TEL'],
      },
    },
  ],
};

export const PRESETS: Record<Exclude<ImportSource, 'spreadsheet'>, Preset> = {
  etsy,
  shopify,
  minne,
  creema,
};
