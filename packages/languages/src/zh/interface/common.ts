import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: '天气',
  back: '返回',
  close: '关闭',
  cancel: '取消',
  retry: '重试',
  undo: '撤销',
  loading: '正在加载',
  openSettings: '打开设置',
  cannotShow: '无法显示此内容',
  failures: {
    offline: '没有网络连接，请检查网络。',
    timeout: '服务响应超时。',
    unavailable: '服务暂时不可用。',
    busy: '服务繁忙，请稍后再试。',
    refused: '操作未成功，请重试。',
  },
};
