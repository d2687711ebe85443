import type { UseQueryResult } from '@tanstack/react-query';
import {
  ANALYSIS_TOPICS,
  currentAnalysis,
  type Analysis,
} from '../../services/analysis/currentTriggers';
import { useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';

export function useAnalysis(): UseQueryResult<Analysis> {
  const key = ['analysis', useToday()];
  return useLocalQuery({ key, topics: ANALYSIS_TOPICS, read: currentAnalysis });
}
