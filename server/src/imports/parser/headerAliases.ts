// Headers in English, Spanish and Simplified Chinese, in lower case and without accents or spaces.
import type { ImportField, ImportKind } from '../../../../src/domain/imports';

const splitWords = (...lines: string[]): string[] => lines.join(' ').split(' ');

/** Columns that make up an address when no column has all of it. */
export type AddressPart = 'street' | 'houseNumber' | 'addressLine' | 'locality';
export type HeaderMeaning = ImportField | AddressPart;
type Aliases = Partial<Record<HeaderMeaning, string[]>>;

/** In each list, an earlier alias takes precedence over a later one. */
export const ALIASES: Record<ImportKind, Aliases> = {
  customers: {
    code: splitWords('code codigo cod clave 编码 代码 编号 reference referencia ref'),
    name: splitWords(
      'name nombre 名称 店名 tradename tradingname nombrecomercial rotulo razonsocial',
    ),
    contact: splitWords(
      'contact contactname contactperson contacto personacontacto nombrecontacto',
      'encargado 联系人 联系人姓名',
    ),
    phone: splitWords(
      'phone phonenumber phoneno phone1 telephone telephonenumber tel telno',
      'telefono numerotelefono telefono1 telefonocontacto telf tlf tfno 电话 联系电话 电话号码',
      'contactnumber contactno contactphone mobile mobilenumber mobileno mobilephone cellphone',
      'movil telefonomovil celular 手机 手机号 手机号码 联系方式 whatsapp',
    ),
    address: splitWords(
      'address direccion domicilio 地址 详细地址 streetaddress address1 addressline1 direccion1',
      'deliveryaddress shippingaddress 收货地址 联系地址',
    ),
    street: splitWords('street streetname calle nombrecalle callenombre 街道'),
    houseNumber: splitWords('housenumber houseno streetnumber streetno numero altura 门牌号'),
    addressLine: splitWords('address2 addressline2 direccion2 address3 addressline3'),
    locality: splitWords(
      'city town district state province region postcode postalcode zip zipcode',
      'ciudad localidad poblacion municipio barrio colonia comuna provincia codigopostal cp',
      '省 省份 市 城市 区县 邮编 邮政编码',
    ),
    lat: splitWords('latitude lat latitud 纬度'),
    lng: splitWords('longitude lng lon long longitud 经度'),
    category: splitWords('category categoria 类别 分类 type tipo 类型 channel canal rubro 渠道'),
    grade: splitWords('grade grado nivel clase 等级 级别'),
    owner: splitWords(
      'owneremail repemail salesrepemail owner salesrep rep salesperson',
      'correoresponsable emailresponsable correopropietario correovendedor emailvendedor',
      'responsable propietario vendedor 负责人邮箱 业务员邮箱 负责人 业务员',
    ),
    notes: splitWords(
      'notes note remarks remark comments comment notas nota observaciones comentarios 备注',
    ),
    archived: splitWords('archived archivado 已归档 归档'),
  },
  products: {
    sku: splitWords(
      'sku skuno skunumber skucode codigosku sku编码 code codigo cod clave 货号 编码 代码 编号',
      'reference referencia ref partnumber partno',
    ),
    name: splitWords('name nombre 名称 品名 description descripcion 描述'),
    unit: splitWords(
      'unit uom unitmeasure unidad unidadmedida 单位 计量单位 packsize presentacion 规格',
    ),
    unitPrice: splitWords(
      'unitprice preciounitario preciounidad 单价 price precio 价格 listprice preciolista',
      'sellingprice salesprice precioventa pvp 售价 销售价 销售单价',
    ),
    active: splitWords('active activo 启用 已启用 是否启用 在售'),
  },
};

/** Words for the record itself, as in "Customer name". */
export const ENTITY_WORDS: Record<ImportKind, string[]> = {
  customers: splitWords(
    'customer cust client shop store outlet premise premises account business company',
    'cliente tienda comercio negocio establecimiento empresa 客户 门店 店铺 商店 公司',
  ),
  products: splitWords('product item article producto articulo 产品 商品 货品'),
};

/** Aliases that need an entity word: "Customer no" is a code, but "No" is a row number. */
export const ENTITY_ALIASES: Record<ImportKind, Aliases> = {
  customers: { code: splitWords('id no number numero 号'), name: ['名', ''] },
  products: { sku: splitWords('id no number numero 号'), name: ['名', ''] },
};

/** Words that do not change the meaning of a longer header. */
export const FILLER_WORDS = splitWords(
  'of the de del la por full long current display gps completo completa',
);

/** Words that suggest a required field when no header is one of its aliases. */
export const KEYWORD_PATTERNS: Partial<Record<ImportField, RegExp>> = {
  name: /\b(name|nombre)\b|名称/,
  unitPrice: /\b(price|precio)\b|价/,
};
